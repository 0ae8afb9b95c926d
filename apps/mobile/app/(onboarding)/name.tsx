import type { ReactNode } from "react";
import { Button } from "../../components/ui/Button";
import { Chip, ChipGroup } from "../../components/ui/Chip";
import { NavigationBar } from "../../components/ui/NavigationBar";
import { PageHeading } from "../../components/ui/PageHeading";
import { ScrollScreen } from "../../components/ui/ScrollScreen";
import { SelectableCard } from "../../components/ui/SelectableCard";
import { TextField } from "../../components/ui/TextField";
import { useCreateProfile } from "../../hooks/useProfile";

export default function Route(): ReactNode {
  const create = useCreateProfile();
  const begin = (): void =>
    create.mutate({ displayName: null, intentions: [], wakeHour: 7, sleepHour: 23 });
  return (
    <ScrollScreen
      header={<NavigationBar title="Name" />}
      footer={<Button label="Begin" onPress={begin} />}
    >
      <PageHeading icon="mail" title="Check your email" description="We sent a code" />
      <TextField
        label="Title"
        value="A red door"
        multiline
        error="At least 20 characters"
        characterLimit={5000}
      />
      <TextField label="Title" value="" placeholder="Give it a name" />
      <SelectableCard
        role="checkbox"
        title="Calm"
        description="Settle"
        isSelected
        onPress={begin}
      />
      <ChipGroup>
        <Chip label="Calm" icon="water" onPress={begin} />
        <Chip label="Joy" isSelected onPress={begin} />
      </ChipGroup>
    </ScrollScreen>
  );
}
