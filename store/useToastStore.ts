import { create } from 'zustand';

type Toast = {
  message: string;
  tone?: 'success' | 'warning' | 'error';
  undo?: () => Promise<void> | void;
};

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Replaces the visible toast, if there is one. */
export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
