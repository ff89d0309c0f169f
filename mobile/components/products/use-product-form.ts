import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";

import { useCompanyQuery } from "@/lib/api/companies";
import { useCreateProduct, useUpdateProduct, type Product } from "@/lib/api/products";
import { useDevices } from "@/lib/devices";
import {
  getNewProductValues,
  getProductValues,
  productSchema,
  type ProductFormOutput,
  type ProductFormValues,
} from "@/lib/products/product-form";

export type ProductForm = UseFormReturn<ProductFormValues, unknown, ProductFormOutput>;

const resolver = zodResolver(productSchema);

export function useNewProductForm(options: { searchText?: string; tracksStock?: boolean } = {}) {
  const [id] = useState(useDevices().createUuid);
  const createProduct = useCreateProduct();
  const isCompanyExempt = useCompanyQuery().data?.vat_regime === "exempt";
  // `values` follows the company's VAT regime, which may load after the form opens.
  const form: ProductForm = useForm({
    resolver,
    values: getNewProductValues({ isCompanyExempt, ...options }),
    resetOptions: { keepDirtyValues: true },
  });
  return { form, save: (fields: ProductFormOutput) => createProduct.mutateAsync({ id, ...fields }) };
}

export function useEditProductForm(product: Product) {
  const updateProduct = useUpdateProduct();
  const form: ProductForm = useForm({ resolver, defaultValues: getProductValues(product) });
  return {
    form,
    save: ({ opening_stock: _openingStock, warehouse_id: _warehouseId, ...fields }: ProductFormOutput) =>
      updateProduct.mutateAsync({ id: product.id, ...fields }),
  };
}
