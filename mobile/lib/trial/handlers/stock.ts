import type { Schemas } from "@/lib/api/types";
import { EMPTY_ADDRESS } from "@/lib/contacts/contact-form";
import { addQuantities, subtractQuantities } from "@/lib/tax";

import { TrialError, type TrialHandlers } from "../handler";
import { createId, getRecord, paginate, removeUnusedRecord, sortByName } from "../records";
import type { TrialState } from "../state";
import { getDefaultWarehouseId, getStock, negateQuantity, postStock, type StockChange } from "../stock";

type Warehouse = Schemas["Warehouse"];

function updateWarehouse(state: TrialState, warehouse: Warehouse, fields: Schemas["PatchedWarehouseUpdateRequest"]) {
  Object.assign(warehouse, fields, { address: { ...warehouse.address, ...fields.address } });
  const otherWarehouses = state.warehouses.filter((other) => other !== warehouse);
  if (otherWarehouses.some(({ name }) => name === warehouse.name)) {
    throw new TrialError("duplicate_warehouse_name", { field: "name" });
  }
  if (fields.is_archived && state.products.some(({ id }) => Number(getStock(state, id, warehouse.id).quantity) !== 0)) {
    throw new TrialError("warehouse_has_stock");
  }
  if (warehouse.is_default) for (const other of otherWarehouses) other.is_default = false;
  return warehouse;
}

function buildChanges(state: TrialState, operation: Schemas["StockOperationRequest"]): StockChange[] {
  const warehouseId = operation.warehouse_id ?? getDefaultWarehouseId(state);
  return operation.lines.flatMap(({ product_id: productId, quantity }, index) => {
    const receipt = { productId, warehouseId, quantity, field: `lines.${index}.quantity` };
    const issue = { ...receipt, quantity: negateQuantity(quantity) };
    const difference = subtractQuantities(quantity, getStock(state, productId, warehouseId).quantity);
    return {
      receipt: [receipt],
      issue: [issue],
      transfer: [issue, { ...receipt, warehouseId: operation.destination_warehouse_id }],
      adjustment: [{ ...receipt, quantity: difference }],
    }[operation.kind];
  });
}

export const stockHandlers: TrialHandlers = {
  "GET /warehouses": ({ state, query }) =>
    paginate(
      sortByName(state.warehouses).sort((first, second) => Number(second.is_default) - Number(first.is_default)),
      query,
    ),
  "POST /warehouses": ({ state, body: { id = createId(state), ...fields } }) => {
    const warehouse = { id, name: fields.name, address: EMPTY_ADDRESS, is_default: false, is_archived: false };
    state.warehouses.push(warehouse);
    return updateWarehouse(state, warehouse, fields);
  },
  "PATCH /warehouses/{id}": ({ state, path, body }) =>
    updateWarehouse(state, getRecord(state.warehouses, path.id), body),
  "DELETE /warehouses/{id}": ({ state, path: { id } }) => {
    const isInUse = [...state.stockMovements, ...state.documents].some((record) => record.warehouse_id === id);
    removeUnusedRecord(state.warehouses, id, isInUse);
  },
  "GET /products/{id}/stock": ({ state, path }) => {
    const movements = state.stockMovements.filter((movement) => movement.product_id === path.id);
    const warehouses = state.warehouses.filter(({ id }) => movements.some((movement) => movement.warehouse_id === id));
    return {
      levels: warehouses.map(({ id, name }) => ({
        warehouse_id: id,
        warehouse_name: name,
        ...getStock(state, path.id, id),
      })),
    };
  },
  "GET /stock-movements": ({ state, query }) => {
    let runningTotal = "0";
    const rows = state.stockMovements
      .filter((movement) =>
        (["product_id", "warehouse_id"] as const).every((key) => !query[key] || movement[key] === query[key]),
      )
      .map((movement, index) => {
        const { name, unit, unit_name } = getRecord(state.products, movement.product_id);
        const document = state.documents.find(({ id }) => id === movement.document_id);
        runningTotal = addQuantities(runningTotal, movement.quantity);
        return {
          ...movement,
          id: index,
          product_name: name,
          unit,
          unit_name,
          warehouse_name: getRecord(state.warehouses, movement.warehouse_id).name,
          running_total: query.product_id ? runningTotal : null,
          document_label: document ? `${document.series_code} ${document.number}` : "",
        };
      });
    return paginate(rows.reverse(), query);
  },
  "POST /stock-movements": ({ state, body }) => {
    const reason = body.kind === "adjustment" ? "adjust" : body.kind;
    postStock(state, buildChanges(state, body), { reason, note: body.note });
  },
};
