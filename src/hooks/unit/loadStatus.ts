export interface LoadStatus {
  isLoading: boolean;
  /** Why the latest request failed. */
  errorMessage: string | null;
  retry(): Promise<void>;
}
