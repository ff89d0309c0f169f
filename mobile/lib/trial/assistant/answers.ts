import type { Schemas } from "@/lib/api/types";
import { formatMoney, formatPeriod, getPeriod, type Period } from "@/lib/format";
import { t } from "@/lib/i18n";
import { formatQuantityWithUnit } from "@/lib/products/product-labels";

import { sumAmounts, sumBy } from "../books/amounts";
import { getVatReport } from "../books/reports";
import { getReportLines, getSalesReport } from "../books/sales";
import { getRecord } from "../records";
import type { TrialState } from "../state";
import { getStock } from "../stock";
import type { Question } from "./question";

export type Answer = Pick<Schemas["AssistantMessage"], "text"> & Partial<Schemas["AssistantMessage"]>;

const RANKING_SIZE = 5;

function createMoneyFact(label: string, cents: number): Schemas["AssistantFact"] {
  return { label, value: formatMoney(cents), amount_cents: cents };
}

function createReportLink(report: "sales" | "vat", { dateFrom, dateTo }: Period): Schemas["AssistantLink"] {
  return {
    label: t(`trial.assistant.links.${report}`),
    path: `/reports/${report}?dateFrom=${dateFrom}&dateTo=${dateTo}`,
  };
}

function answerBalance(state: TrialState, { records }: Question): Answer {
  const { id, name, balance_cents: cents } = getRecord(state.contacts, records[0]?.id);
  const direction = cents > 0 ? "receivable" : "payable";
  return {
    query: "contact_balance",
    text: t(`trial.assistant.${cents === 0 ? "settled" : direction}`, { name, amount: formatMoney(Math.abs(cents)) }),
    subject: name,
    facts: [createMoneyFact(t("contacts.balance.label"), cents)],
    link: { label: t("trial.assistant.links.statement"), path: `/contacts/${id}/statement` },
  };
}

function answerStock(state: TrialState, { records }: Question): Answer {
  const product = getRecord(state.products, records[0]?.id);
  const { id, name } = product;
  if (!product.track_stock) return { query: "stock_level", text: t("trial.assistant.untracked", { name }) };
  return {
    query: "stock_level",
    text: t("trial.assistant.stock", { name, quantity: formatQuantityWithUnit(product.stock_quantity, product) }),
    subject: name,
    facts: state.warehouses.map((warehouse) => ({
      label: warehouse.name,
      value: formatQuantityWithUnit(getStock(state, id, warehouse.id).quantity, product),
      amount_cents: null,
    })),
    link: { label: t("trial.assistant.links.product"), path: `/products/${id}` },
  };
}

function answerReceivables(state: TrialState): Answer {
  const debtors = state.contacts.filter((contact) => contact.balance_cents > 0);
  debtors.sort((first, second) => second.balance_cents - first.balance_cents);
  return {
    query: "receivables",
    text: t("trial.assistant.receivables", { amount: formatMoney(sumBy(debtors, (debtor) => debtor.balance_cents)) }),
    facts: debtors.slice(0, RANKING_SIZE).map((debtor) => createMoneyFact(debtor.name, debtor.balance_cents)),
    link: { label: t("trial.assistant.links.aging"), path: "/reports/aging" },
  };
}

function answerSales(state: TrialState, { period = getPeriod("month"), records: [record] }: Question): Answer {
  const lines = getReportLines(state, period, "income").filter(
    (line) => !record || line.product_id === record.id || line.document.contact_id === record.id,
  );
  if (lines.length === 0) return { query: "sales_for_period", status: "no_data", text: t("trial.assistant.noData") };
  const { net_cents: netCents, vat_cents: vatCents, gross_cents: grossCents } = sumAmounts(lines);
  const subject = [formatPeriod(period), record?.name].filter(Boolean).join(", ");
  return {
    query: "sales_for_period",
    text: t("trial.assistant.sales", { period: subject, gross: formatMoney(grossCents), net: formatMoney(netCents) }),
    subject,
    facts: [
      createMoneyFact(t("trial.assistant.facts.net"), netCents),
      createMoneyFact(t("trial.assistant.facts.vat"), vatCents),
      createMoneyFact(t("trial.assistant.facts.gross"), grossCents),
    ],
    link: createReportLink("sales", period),
  };
}

function answerRanking(state: TrialState, question: Question, query: "top_products" | "top_customers"): Answer | null {
  const { period = getPeriod("month"), records } = question;
  if (records.length > 0) return null;
  const { rows } = getSalesReport(state, period, query === "top_products" ? "product" : "customer");
  const rankedRows = rows.filter((row) => row.record_id).slice(0, RANKING_SIZE);
  if (!rankedRows[0]) return { query, status: "no_data", text: t("trial.assistant.noData") };
  const subject = formatPeriod(period);
  return {
    query,
    text: t("trial.assistant.top", {
      period: subject,
      name: rankedRows[0].name,
      amount: formatMoney(rankedRows[0].net_cents),
    }),
    subject,
    facts: rankedRows.map((row) => createMoneyFact(row.name, row.net_cents)),
    link: createReportLink("sales", period),
  };
}

function answerVat(state: TrialState, { period = getPeriod("quarter") }: Question): Answer {
  const report = getVatReport(state, period);
  const subject = formatPeriod(period);
  const amount = formatMoney(Math.abs(report.payable_cents));
  return {
    query: "vat_for_period",
    text: t(report.payable_cents < 0 ? "trial.assistant.vatCredit" : "trial.assistant.vatPayable", {
      period: subject,
      amount,
    }),
    subject,
    facts: [
      createMoneyFact(t("trial.assistant.facts.outputVat"), report.output_vat_cents),
      createMoneyFact(t("trial.assistant.facts.inputVat"), report.input_vat_cents),
    ],
    link: createReportLink("vat", period),
  };
}

const ANSWER_BUILDERS: Record<string, (state: TrialState, question: Question) => Answer | null> = {
  contact_balance: answerBalance,
  stock_level: answerStock,
  receivables: answerReceivables,
  sales_for_period: answerSales,
  vat_for_period: answerVat,
  top_products: (state, question) => answerRanking(state, question, "top_products"),
  top_customers: (state, question) => answerRanking(state, question, "top_customers"),
  pending_transmissions: () => ({ query: "pending_transmissions", text: t("trial.assistant.transmissions") }),
};

export function answerQuestion(state: TrialState, question: Question): Answer {
  const { query, records, concepts } = question;
  if (records.length > 1) return { status: "needs_choice", text: t("trial.assistant.whichRecord"), choices: records };
  const answer = ANSWER_BUILDERS[query ?? ""]?.(state, question);
  if (answer) return answer;
  return concepts.has("stock")
    ? { query: "stock_level", status: "record_missing", text: t("trial.assistant.whichProduct") }
    : { status: "unsupported", text: t("trial.assistant.unsupported") };
}
