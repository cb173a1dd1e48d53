/** Resolves after the next frame, so that a spinner is drawn before synchronous work starts. */
export function waitForNextFrame(): Promise<void> {
  return new Promise(resolve =>
    requestAnimationFrame(() => setTimeout(resolve, 0)),
  );
}
