export { PlayerPage as default } from "~/pages/player/player-page";
