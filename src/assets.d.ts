declare module "*.sql" {
  const statements: string;
  export default statements;
}

declare module "*.svg" {
  const markup: string;
  export default markup;
}

declare module "*.txt" {
  const text: string;
  export default text;
}

declare module "*.ttf" {
  const assetId: number;
  export default assetId;
}

declare module "*.db" {
  const assetId: number;
  export default assetId;
}
