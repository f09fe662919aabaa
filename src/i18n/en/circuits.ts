export const circuits = {} as const;
