import { useTranslation } from "react-i18next";

import { useDisclosure } from "@/lib/hooks/use-disclosure";

import { RowGroup } from "../content/Card";
import { Row } from "../content/Row";
import { getPresentActions, type Action, type ActionList } from "../controls/ActionTiles";
import { IconButton } from "../controls/IconButton";
import { runAfterDismissal } from "./modal-dismissal";
import { Sheet, useCloseSheet } from "./Sheet";
import { showErrorToast } from "./toast-store";

interface ActionSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  actions: ActionList;
}

function ActionRow({ action, onClose }: { action: Action; onClose: () => void }) {
  const closeSheet = useCloseSheet();

  function runAction() {
    onClose();
    runAfterDismissal(() => void Promise.resolve(action.onPress()).catch(showErrorToast));
  }

  return (
    <Row
      icon={action.icon}
      title={action.label}
      subtitle={action.description}
      titleColor={action.isDestructive ? "danger" : undefined}
      hasChevron={false}
      onPress={() => void closeSheet(runAction)}
    />
  );
}

/** Closes, then runs the chosen action. A rejected action shows an error toast. */
export function ActionSheet({ isOpen, onClose, title, actions }: ActionSheetProps) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <RowGroup>
        {getPresentActions(actions).map((action) => (
          <ActionRow key={action.label} action={action} onClose={onClose} />
        ))}
      </RowGroup>
    </Sheet>
  );
}

interface ActionMenuProps {
  actions: ActionList;
  /** The button's accessibility label, needed when a screen has more than one menu. */
  label?: string;
  title?: string;
}

/** The "…" button of a header, with its sheet. It renders nothing without actions. */
export function ActionMenu({ title, actions, ...props }: ActionMenuProps) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const label = props.label ?? t("common.moreActions");
  if (getPresentActions(actions).length === 0) return null;
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={label} onPress={sheet.open} />
      <ActionSheet isOpen={sheet.isOpen} onClose={sheet.close} title={title ?? label} actions={actions} />
    </>
  );
}
