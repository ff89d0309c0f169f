export * from "./fake-api";
export * from "./fake-devices";
export * from "./render-screen";
export * from "./session";
