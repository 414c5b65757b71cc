import { useEffect, useState, type ComponentType, type ReactElement } from 'react';

/**
 * A component whose code is loaded when it is first shown. React's own `lazy` keeps its fallback up for 300 ms, however
 * soon the code is there, and never tries again after a failure.
 */
export function loadedOnUse<Props extends object>(load: () => Promise<ComponentType<Props>>): ComponentType<Props> {
  let known: ComponentType<Props> | undefined;

  return function LoadedOnUse(props: Props): ReactElement | null {
    const [Loaded, setLoaded] = useState(() => known);
    useEffect(() => {
      if (Loaded) return;
      load().then(
        (component) => setLoaded(() => (known = component)),
        // Thrown while rendering, it reaches the screen's crash boundary.
        (error: unknown) =>
          setLoaded(() => {
            throw error;
          }),
      );
    }, [Loaded]);
    return Loaded ? <Loaded {...props} /> : null;
  };
}
