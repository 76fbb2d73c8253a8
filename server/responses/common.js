// A route's `response` describes what it gives, for the OpenAPI document. A test holds each route to it.
import { z } from 'zod';

export const text = z.string();
export const flag = z.boolean();
export const count = z.int().min(0);
export const cents = count.describe('US cents');
export const instant = z.iso.datetime();

/** An object that the document defines once, under this name. */
export const named = (name, fields) => z.object(fields).meta({ id: name });
