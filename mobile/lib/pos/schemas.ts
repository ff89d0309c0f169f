import { z } from "zod";

import { MAX_AMOUNT_CENTS } from "@/lib/format";
import {
  moneySchema,
  optionalMoneySchema,
  optionalQuantitySchema,
  positiveMoneySchema,
  positiveQuantitySchema,
} from "@/lib/forms/schemas";
import { t } from "@/lib/i18n";
import { calculateLineValue } from "@/lib/tax";

import type { BasketLine, Discount } from "./basket";

/** Far below the limit of a document, so that no basket of valid lines can exceed it. */
const MAX_LINE_CENTS = Math.floor(MAX_AMOUNT_CENTS / 1_000);

const percentSchema = optionalQuantitySchema.refine((text) => Number(text) <= 100, t("pos.line.percentTooLarge"));

export const lineSchema = z
  .object({
    description: z.string().trim().min(1).max(300),
    kind: z.enum(["goods", "service"]),
    quantity: positiveQuantitySchema,
    unitPriceCents: positiveMoneySchema,
    vatCategory: z.number(),
    discountKind: z.enum(["percent", "cents"]),
    discountPercent: percentSchema,
    discountCents: optionalMoneySchema,
  })
  .check(({ value: line, issues }) => {
    if (issues.length > 0) return;
    const valueCents = calculateLineValue(line);
    if (valueCents > MAX_LINE_CENTS) {
      issues.push({ code: "custom", input: line, path: ["quantity"], message: t("pos.line.valueTooLarge") });
    } else if (line.discountKind === "cents" && (line.discountCents ?? 0) > valueCents) {
      issues.push({ code: "custom", input: line, path: ["discountCents"], message: t("pos.line.discountTooLarge") });
    }
  });

export function getLineFormValues({ discount, ...line }: BasketLine): z.input<typeof lineSchema> {
  return {
    description: line.description || t("pos.line.defaultDescription"),
    kind: line.kind,
    quantity: line.quantity,
    unitPriceCents: line.unitPriceCents || null,
    vatCategory: line.vatCategory,
    discountKind: discount && "cents" in discount ? "cents" : "percent",
    discountPercent: discount && "percent" in discount ? discount.percent : "",
    discountCents: discount && "cents" in discount ? discount.cents : null,
  };
}

function getDiscount({ discountKind, discountPercent, discountCents }: z.output<typeof lineSchema>): Discount | null {
  if (discountKind === "cents") return discountCents ? { cents: discountCents } : null;
  return Number(discountPercent) > 0 ? { percent: discountPercent } : null;
}

export function applyLineFormValues(line: BasketLine, values: z.output<typeof lineSchema>): BasketLine {
  const { description, kind, quantity, unitPriceCents, vatCategory } = values;
  return { ...line, description, kind, quantity, unitPriceCents, vatCategory, discount: getDiscount(values) };
}

export const basketDiscountSchema = z.object({ percent: percentSchema });

interface CashFormOptions {
  allowsZero: boolean;
  availableCents?: number;
}

export function createCashFormSchema({ allowsZero, availableCents = Infinity }: CashFormOptions) {
  const amountSchema = (allowsZero ? moneySchema : positiveMoneySchema).refine((cents) => cents <= availableCents, {
    error: () => t("pos.shift.withdrawalTooLarge", { cents: availableCents }),
  });
  return z.object({ amount_cents: amountSchema, note: z.string().trim().max(200) });
}

export const registerSettingsSchema = z.object({
  terminal_id: z.string().trim().max(100),
  warehouse_id: z.string().nullable(),
});
