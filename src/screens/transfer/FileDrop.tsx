export const FileDrop: (props: { onDrop(): void }) => null = () => null;
