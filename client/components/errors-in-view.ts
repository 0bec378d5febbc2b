import { createContext, use, useEffect, useRef } from 'react';
import type { View } from 'react-native';

export interface ErrorsInView {
  /** Gives the function that takes the error off the list again. */
  add(error: View): () => void;
}

export const ErrorsInViewContext = createContext<ErrorsInView | null>(null);

/** Set in a footer, whose buttons bring the form's first error back into view. */
export const ShowFirstErrorContext = createContext<(() => void) | null>(null);

/** Scrolls the view that takes this ref into sight when its error appears or changes. */
export function useErrorInView(message: string | false | undefined) {
  const errors = use(ErrorsInViewContext);
  const view = useRef<View>(null);
  useEffect(() => {
    if (message && view.current) return errors?.add(view.current);
  }, [errors, message]);
  return view;
}
