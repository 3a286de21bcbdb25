import { atom } from "jotai";

/** The cover of what is playing, which tints every screen. The mini-player writes it. */
export const currentCoverRefAtom = atom<string | null>(null);
