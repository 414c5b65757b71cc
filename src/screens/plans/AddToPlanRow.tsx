export const AddToPlanRow: (props: { itemId: string }) => null = () => null;
