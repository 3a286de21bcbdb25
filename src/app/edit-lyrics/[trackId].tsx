export { LyricsEditorPage as default } from "~/pages/lyrics/lyrics-editor-page";
