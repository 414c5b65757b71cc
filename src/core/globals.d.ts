// The only host globals that the core may use. Hermes, browsers and Node all have them.
declare function setTimeout(run: () => void, ms?: number): number;
declare function clearTimeout(handle: number | undefined): void;
