// Finding things on the Explore screen.
import { screenOf } from './fixtures.js';

export const mapOf = (page) => page.getByRole('group', { name: 'Map of wineries' });
export const markersOf = (page) => mapOf(page).getByRole('button');
export const markerOf = (page, name) => mapOf(page).getByRole('button', { name });
export const cardOf = (page, name) => screenOf(page).getByRole('group', { name, exact: true });
export const listOf = (page) => page.getByRole('group', { name: 'Wineries', exact: true });
export const rowOf = (page, name) => listOf(page).getByRole('button', { name });

export const markerNames = (page) =>
  markersOf(page).evaluateAll((markers) => markers.map((marker) => marker.ariaLabel).sort());

/** The wineries in sight, from the top. */
export const rowNames = (page) =>
  listOf(page)
    .getByRole('checkbox', { name: /^Save / })
    .evaluateAll((hearts) =>
      hearts
        .map((heart) => ({ heart, box: heart.getBoundingClientRect() }))
        .filter(({ heart, box }) => heart.contains(document.elementFromPoint(box.x + 20, box.y + 20)))
        .map(({ heart }) => heart.ariaLabel.replace('Save ', '')),
    );

export async function drag(page, [x, y], [byX, byY]) {
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + byX, y + byY, { steps: 8 });
  await page.mouse.up();
}
