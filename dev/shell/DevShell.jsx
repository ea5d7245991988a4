import { useState } from "react";
import { createPortal } from "react-dom";
import App from "../../app/App";
import { showPictureToCamera } from "../browser/cameraSource";
import { SAMPLE_PICTURES } from "../samples/pictures";

const FONT_SCALES = [1, 1.35, 2, 3.1];

/** Renders the app, and the developer controls outside its frame. */
export default function DevShell({ services, initialFontScale }) {
  const [fontScale, setFontScale] = useState(initialFontScale);
  const controls = (
    <>
      <strong>Developer controls</strong>
      <button onClick={() => location.assign("?samples")}>
        Load sample library
      </button>
      <label>
        With no webcam, the camera sees
        <select
          onChange={({ target }) =>
            showPictureToCamera(SAMPLE_PICTURES[target.value])
          }
        >
          {SAMPLE_PICTURES.map(({ title }, index) => (
            <option key={index} value={index} label={title} />
          ))}
        </select>
      </label>
      <label>
        System text size
        <select
          value={fontScale}
          onChange={({ target }) => setFontScale(Number(target.value))}
        >
          {FONT_SCALES.map((scale) => (
            <option key={scale} value={scale} label={`${scale}×`} />
          ))}
        </select>
      </label>
      <span>Escape acts as Android’s back button.</span>
    </>
  );
  return (
    <>
      <App services={services} fontScale={fontScale} />
      {createPortal(controls, document.getElementById("controls"))}
    </>
  );
}
