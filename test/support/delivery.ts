import { expect, type Page } from "@playwright/test";

export async function drawSignature(page: Page) {
  const pad = page.getByRole("img", { name: "Περιοχή υπογραφής" });
  await pad.hover({ position: { x: 50, y: 130 } });
  const { x, y } = (await pad.boundingBox())!;
  await page.mouse.down();
  for (let step = 0; step < 30; step += 1) {
    await page.mouse.move(
      x + 70 + step * 6 - 20 * Math.cos(step * 0.8),
      y + 130 - (70 - step * 2) * Math.sin(step * 0.8),
    );
  }
  await page.mouse.up();
}

/** Fills the proof form that is on screen, without submitting it. */
export async function fillProof(page: Page, receiverName: string) {
  await page.getByRole("button", { name: "Λήψη φωτογραφίας" }).click();
  await page.getByLabel("Όνομα παραλαμβάνοντος").fill(receiverName);
  await page.getByRole("button", { name: "Υπογραφή παραλήπτη" }).click();
  await drawSignature(page);
  await page.getByRole("button", { name: "Έτοιμο" }).click();
  await expect(page.getByRole("button", { name: "Νέα υπογραφή" })).toBeVisible();
}
