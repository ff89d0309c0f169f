import { useTranslation } from "react-i18next";

import { useDisclosure } from "@/lib/hooks/use-disclosure";

import { RowGroup } from "../content/Card";
import { Row } from "../content/Row";
import { getPresentActions, type Action, type ActionList } from "../controls/ActionTiles";
import { IconButton } from "../controls/IconButton";
import { Sheet } from "./Sheet";
import { showErrorToast } from "./toast-store";

/** Gives the native modal time to disappear: iOS drops a modal or share sheet that is presented during a dismissal. */
const DISMISSAL_DELAY_MS = 50;

interface ActionSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  actions: ActionList;
}

/** Closes, then runs the chosen action. A rejected action shows an error toast. */
export function ActionSheet({ isOpen, onClose, title, actions }: ActionSheetProps) {
  function runAction(action: Action) {
    onClose();
    setTimeout(() => void Promise.resolve(action.onPress()).catch(showErrorToast), DISMISSAL_DELAY_MS);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <RowGroup>
        {getPresentActions(actions).map((action) => (
          <Row
            key={action.label}
            icon={action.icon}
            title={action.label}
            subtitle={action.description}
            titleColor={action.isDestructive ? "danger" : undefined}
            hasChevron={false}
            onPress={() => runAction(action)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

/** The "…" button of a header, with its sheet. It renders nothing without actions. */
export function ActionMenu({ title, actions }: { title?: string; actions: ActionList }) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const label = t("common.moreActions");
  if (getPresentActions(actions).length === 0) return null;
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={label} onPress={sheet.open} />
      <ActionSheet isOpen={sheet.isOpen} onClose={sheet.close} title={title ?? label} actions={actions} />
    </>
  );
}
