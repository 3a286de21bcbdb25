export { LyricsPage as default } from "~/pages/lyrics/lyrics-page";
