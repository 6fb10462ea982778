declare module "zipcodes/lib/codesCanada.js" {
  const table: { codes: Record<string, { latitude: number | null; longitude: number | null }> };
  export default table;
}
