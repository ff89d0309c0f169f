import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { create } from "zustand";

import { getErrorMessage } from "@/lib/api/errors";

export interface Toast {
  message: string;
  tone: "success" | "danger" | "warning" | "info";
}

interface ToastState {
  toast: Toast | null;
  /** The height of the focused screen's footer and tab bar, which a toast must not cover. */
  clearance: number;
}

export const useToastStore = create<ToastState>(() => ({ toast: null, clearance: 0 }));

/** Replaces the current toast. */
export function showToast(message: string, tone: Toast["tone"] = "success"): void {
  useToastStore.setState({ toast: { message, tone } });
}

/** Shows the Greek message of a failed request. */
export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), "danger");
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

export function useToastClearance(clearance: number): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) useToastStore.setState({ clearance });
  }, [clearance, isFocused]);
}
