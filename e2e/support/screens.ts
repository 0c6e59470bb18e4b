import { expect } from "@playwright/test";

/** Finds controls as a person does, by role and name. Both apps' drivers build on it. */
export class Screens {
  constructor(page) {
    this.page = page;
  }

  button = (name) => this.page.getByRole("button", { name, exact: true }).last();
  radio = (name) => this.page.getByRole("radio", { name, exact: true }).last();
  field = (name) => this.page.getByRole("textbox", { name, exact: true });
  heading = (name) => this.page.getByRole("heading", { name, exact: true });
  text = (text) => this.page.getByText(text).filter({ visible: true }).last();
  seats = (state = ".+") =>
    this.page.getByRole("button", { name: new RegExp(`^Seat \\d+, ${state}$`) });
  seat = (number) => this.button(new RegExp(`^Seat ${number},`));

  async tap(...names) {
    for (const name of names) await this.button(name).click();
  }

  async tapSeats(...numbers) {
    for (const number of numbers) await this.seat(number).click();
  }

  async holdSeats(...numbers) {
    for (const number of numbers) {
      const before = await this.seat(number).getAttribute("aria-label");
      await this.seat(number).hover();
      await this.page.mouse.down();
      await expect(this.seat(number)).not.toHaveAttribute("aria-label", before);
      await this.page.mouse.up();
    }
  }

  /** Taps twice where the pointer is, with the clock stopped and the next screen up in between. */
  async doubleTapInto(text) {
    const { clock, mouse } = this.page;
    await clock.pauseAt((await this.page.evaluate("Date.now()")) + 5000);
    for (let tap = 0; tap < 2; tap++) {
      await mouse.down();
      await mouse.up();
      await this.sees(text);
    }
    await clock.resume();
  }

  async sees(...texts) {
    for (const text of texts) await expect(this.text(text)).toBeVisible();
  }
}
