export interface ImportJob {
  id: string;
}
