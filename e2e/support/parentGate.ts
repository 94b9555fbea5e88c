import type { Page } from '@playwright/test';

/** Answers the sum of the gate that is on the screen. */
export async function passParentGate(page: Page): Promise<void> {
  const sumText = await page.getByTestId('gate-sum').innerText();
  const [first, second] = sumText.match(/\d+/g)!.map(Number);
  for (const digit of String(first! + second!)) {
    await page.getByRole('button', { name: digit, exact: true }).click();
  }
}
