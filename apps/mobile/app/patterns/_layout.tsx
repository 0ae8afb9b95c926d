export { NestedStack as default } from "../../components/shell/NestedStack";
