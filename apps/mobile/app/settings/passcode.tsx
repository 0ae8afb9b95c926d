export { PasscodeSettings as default } from "../../components/passcode/PasscodeSettings";
