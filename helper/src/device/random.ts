import { getRandomValues } from "expo-crypto";

// Hermes has no Web Crypto, and ids and keys draw on it. The entry imports this file first.
globalThis.crypto ??= { getRandomValues } as Crypto;
