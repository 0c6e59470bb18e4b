import { useContext } from "react";
import { CoversContext } from "./covers";

export const useCovers = () => useContext(CoversContext);
