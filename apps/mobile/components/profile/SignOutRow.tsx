import { type ReactNode, useState } from "react";
import { ListRow } from "../ui/ListRow";
import { SignOutSheet } from "./SignOutSheet";

export function SignOutRow(): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow icon="log-out" label="Sign out" onPress={() => setIsConfirming(true)} />
      <SignOutSheet isOpen={isConfirming} onClose={() => setIsConfirming(false)} />
    </>
  );
}
