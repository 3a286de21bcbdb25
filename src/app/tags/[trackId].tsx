export { TagEditorPage as default } from "~/pages/tags/tag-editor-page";
