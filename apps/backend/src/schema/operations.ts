export interface OperationTables {
  jobLeases: { name: string; heldUntil: string };
}
