export * from "./base/Icon";
export * from "./base/Logo";
export * from "./base/Text";
export * from "./base/Touchable";

export * from "./content/Badge";
export * from "./content/Banner";
export * from "./content/BarChart";
export * from "./content/Card";
export * from "./content/ChoiceRow";
export * from "./content/FigureCard";
export * from "./content/HeroFigure";
export * from "./content/KeyValueRow";
export { Notice } from "./content/Notice";
export * from "./content/ProgressBar";
export * from "./content/QrCode";
export * from "./content/Row";
export * from "./content/Section";
export * from "./content/Tile";

export { ActionTiles, type Action, type ActionList } from "./controls/ActionTiles";
export * from "./controls/Button";
export * from "./controls/Chip";
export * from "./controls/IconButton";
export * from "./controls/option";
export * from "./controls/PeriodPicker";
export * from "./controls/SearchField";
export * from "./controls/SegmentedControl";
export * from "./controls/SelectChip";
export * from "./controls/Stepper";

export * from "./forms/AddressFields";
export * from "./forms/bound-field";
export * from "./forms/DateField";
export { FieldFrame, type FocusHandle } from "./forms/FieldFrame";
export * from "./forms/FormError";
export * from "./forms/NumberFields";
export * from "./forms/PickerInput";
export * from "./forms/SelectField";
export * from "./forms/SwitchField";
export * from "./forms/TextField";
export * from "./forms/use-unsaved-changes-guard";

export * from "./layout/Columns";
export * from "./layout/placement";
export * from "./layout/Screen";
export * from "./layout/ScrollBody";
export * from "./layout/ScrollTarget";
export * from "./layout/SplitView";
export * from "./layout/Stacks";
export { confirmTrialExit } from "./layout/TrialBanner";

export * from "./overlays/ActionMenu";
export { confirmAction, type ConfirmOptions } from "./overlays/dialog-store";
export { runAfterDismissal } from "./overlays/modal-dismissal";
export * from "./overlays/SelectSheet";
export * from "./overlays/Sheet";
export { hideToast, showErrorToast, showToast } from "./overlays/toast-store";

export * from "./states/EmptyState";
export * from "./states/ErrorState";
export * from "./states/GroupedList";
export * from "./states/QueryList";
export * from "./states/QueryScreen";
export * from "./states/QueryView";
export * from "./states/Skeleton";
