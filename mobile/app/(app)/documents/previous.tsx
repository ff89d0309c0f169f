import { PreviousDocumentForm } from "@/components/credits/PreviousDocumentForm";

export default function PreviousDocumentScreen() {
  return <PreviousDocumentForm />;
}
