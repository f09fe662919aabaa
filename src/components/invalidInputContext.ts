import { createContext, useContext, useEffect } from 'react';

/** Registers a field by its label, and returns the function that unregisters it. */
type RegisterInvalidInput = (label: string) => () => void;

/** Lets a form learn which of its fields hold text that was not saved. */
export const InvalidInputContext = createContext<RegisterInvalidInput | null>(null);

export function useReportInvalidInput(label: string, isInvalid: boolean): void {
  const registerInvalidInput = useContext(InvalidInputContext);
  useEffect(() => {
    if (isInvalid) return registerInvalidInput?.(label);
  }, [isInvalid, label, registerInvalidInput]);
}
