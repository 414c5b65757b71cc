export const copyText = (text: string): Promise<void> => navigator.clipboard.writeText(text);
export const readClipboard = (): Promise<string> => navigator.clipboard.readText();
