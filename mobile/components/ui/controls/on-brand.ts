import { createContext } from "react";

/** True inside the navy header, where controls switch to their light-on-dark colours. */
export const OnBrandContext = createContext(false);
