import { Image } from "expo-image";
import { useLibrary } from "../../context/libraryContext";

/** Shows a library file. It is not cached on disk, so a purge leaves no copy. */
export default function StoredImage({ path, ...props }) {
  const { files } = useLibrary();
  return (
    <Image
      source={files.getUri(path)}
      recyclingKey={path}
      cachePolicy="memory"
      accessibilityLabel=""
      accessibilityIgnoresInvertColors
      {...props}
    />
  );
}
