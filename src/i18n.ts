export { i18n } from "../translations";
