import { expect } from "@playwright/test";
import { readFile } from "node:fs/promises";
import { countUnanswered, holdStorage } from "./activity";
import { Screens } from "./screens";

/** A Tuesday morning in Taipei. */
export const MORNING = "2025-03-04T08:00:00+08:00";

export class Teacher extends Screens {
  async open({ at = MORNING, sample } = {}) {
    await this.page.clock.install({ time: at });
    await this.page.addInitScript(countUnanswered);
    await this.page.goto(sample ? `/?sample=${sample}` : "/");
    await this.isHome();
  }

  isHome = () => expect(this.heading("Your classes")).toBeVisible();

  /** As if the app were killed and opened again. */
  async relaunch() {
    await this.page.reload();
    await this.isHome();
  }

  /** Waits for the writes and the sync already begun. Each of their steps starts as the last one ends. */
  settle = () => expect.poll(() => this.page.evaluate("unanswered")).toBe(0);

  /** Brings the app to the front, and waits for the sync that this starts. */
  async comeBack() {
    await this.page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
    await this.settle();
  }

  /** Takes `steps` while the database is slow to answer, as it is during a long restore. */
  async whileStorageIsBusy(steps) {
    await this.settle();
    await this.page.evaluate(holdStorage);
    await steps();
    await this.page.evaluate("release()");
    await this.settle();
  }

  /** Counts the touches that `steps` take from launch. */
  async touchesFor(steps) {
    await this.settle();
    await this.relaunch();
    await this.page.evaluate(() => {
      window.touches = 0;
      addEventListener("pointerdown", () => window.touches++, true);
    });
    await steps();
    return this.page.evaluate("touches");
  }

  clipboard = () => this.page.evaluate(() => navigator.clipboard.readText());
  item = (name) => this.page.getByRole("checkbox", { name });

  fault = (name) => this.page.evaluate((value) => localStorage.setItem("fault", value), name);

  classCard = (name) => this.button(new RegExp(`^${name} (\\d+ student|Archived)`));
  record = (name) => this.button(new RegExp(`^${name}`));
  records = () => this.page.getByRole("button", { name: /^Actions for .*\d{4}$/ });

  async addClass({ name = "7B", count = "30", vacant = [12, 27], subjects = ["Math"] } = {}) {
    await this.tap("New class");
    await this.field("Class name").fill(name);
    await this.field("Student count").fill(count);
    for (const subject of subjects) {
      await this.field("Subject name").fill(subject);
      await this.tap("Add");
      if (subject.includes(",")) await this.tap("Add one subject");
    }
    await this.tapSeats(...vacant);
    await this.tap("Save");
    await this.isHome();
  }

  async openClass(name = "7B", ...taps) {
    await this.classCard(name).click();
    await this.tap(...taps);
  }

  openCheck = (name = "7B Math") => this.tap(new RegExp(`^Check ${name}`));

  /** From the home screen, saves today's check with everyone in but `missing`. */
  async saveCheck(missing = [], { name, overwrite = false } = {}) {
    await this.openCheck(name);
    await this.tap("Mark all submitted");
    await this.holdSeats(...missing);
    await this.tap("Save");
    if (overwrite) await this.tap("Overwrite");
    await this.isHome();
  }

  async pickDay(label, day) {
    await this.tap(new RegExp(`^${label}:`));
    await this.page.locator("input[type=date]").fill(day);
    await this.tap("Done");
  }

  /** From the home screen, waits for sync to finish and reads the recovery key. */
  async token() {
    await this.tap("Settings");
    await this.sees("No changes waiting", "Up to date");
    await this.tap(/^Show recovery key/);
    const key = await this.text(/^(\w{4}-\s?){6}\w\w$/).textContent();
    await this.tap("Close", "Back");
    return key.replace(/\W/g, "");
  }

  /** From the home screen, starts a helper session and reads its code. */
  async startSession(name) {
    await this.openClass(name, "Helper session", "Start");
    return this.code();
  }

  code = () => this.text(/^\d{3} \d{3}$/).textContent();

  async enterKey(key) {
    await this.tap(/^Use a recovery key/);
    await this.field("Recovery key").fill(key);
    await this.tap("Restore");
  }

  async exportCsv() {
    const [download] = await Promise.all([
      this.page.waitForEvent("download"),
      this.tap("Export CSV"),
    ]);
    const bytes = await readFile(await download.path());
    const rows = bytes
      .toString()
      .trim()
      .split("\r\n")
      .map((line) => line.split(","));
    return { name: download.suggestedFilename(), bytes, rows };
  }
}
