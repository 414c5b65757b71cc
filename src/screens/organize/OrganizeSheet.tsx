export const OrganizeSheet: (props: { ids: string[] | 'all'; onClose(): void }) => null = () => null;
