import { create } from "zustand";
import { describeError } from "../library/errorMessages";

export const useToastStore = create(() => ({ toast: null }));

/** `options` may hold an `action` of `{ label, onPress }` and a `bottomOffset`. */
export function showToast(message, options) {
  useToastStore.setState({ toast: { message, ...options } });
}

export function hideToast() {
  useToastStore.setState({ toast: null });
}

export function showErrorToast(error) {
  showToast(describeError(error));
}

/** Wraps an async event handler so that its failure is shown to the user. */
export function withErrorToast(handler) {
  return (...parameters) => handler(...parameters).catch(showErrorToast);
}
