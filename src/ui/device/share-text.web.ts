/** Opens the system's share menu. Closing it is not a failure; a browser that has none rejects. */
export async function shareText(text: string): Promise<void> {
  await navigator.share({ text }).catch((error: Error) => {
    if (error.name !== 'AbortError') throw error;
  });
}
