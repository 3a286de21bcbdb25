export { ReorderPlaylistPage as default } from "~/pages/playlist/reorder-playlist-page";
