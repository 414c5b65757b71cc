/** English and Japanese write a distance alike. */
const ONE_DECIMAL = new Intl.NumberFormat('en', { minimumFractionDigits: 1, maximumFractionDigits: 1 });

const formatKm = (km: number): string => `${ONE_DECIMAL.format(km)} km`;

export const useFormatKm = (): ((km: number) => string) => formatKm;
