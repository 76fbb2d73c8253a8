import { z } from 'zod';
import { dismissal, tasteProfile, tasteProfileEdit } from '#core/schemas/taste.js';
import { profile, suggestion } from '../responses/taste.js';
import { editProfile, readProfile, saveProfile } from '../lib/taste/profiles.js';
import { dismissSuggestions, readSuggestions } from '../lib/taste/suggestions.js';

export default [
  {
    method: 'get',
    path: '/taste-profile',
    summary: 'My taste profile, or null',
    access: 'user',
    response: { profile: profile.or(z.null()) },
    handle: async ({ db }, { user }) => ({ profile: await readProfile(db, user.id) }),
  },
  {
    method: 'put',
    path: '/taste-profile',
    summary:
      'Replace my taste profile; without byStyle, no style keeps sliders of its own, and without avoidedVarietals those stay',
    access: 'user',
    body: tasteProfile,
    response: { profile },
    handle: async (context, { user, body }) => ({ profile: await saveProfile(context, user.id, body) }),
  },
  {
    method: 'patch',
    path: '/taste-profile',
    summary:
      'Change some fields of my taste profile; byStyle changes only the styles that it names, and null clears one',
    access: 'user',
    body: tasteProfileEdit,
    response: { profile },
    handle: async (context, { user, body }) => ({ profile: await editProfile(context, user.id, body) }),
  },
  {
    method: 'get',
    path: '/taste-profile/suggestions',
    summary:
      'Changes that my ratings suggest, surest first; with styles, a whole profile for one that is empty',
    access: 'user',
    response: { suggestions: suggestion.array(), styles: profile.shape.styles.optional() },
    handle: (context, { user }) => readSuggestions(context, user.id),
  },
  {
    method: 'post',
    path: '/taste-profile/dismissals',
    summary: 'Stop suggestions about these attributes until there is new evidence',
    access: 'user',
    body: dismissal,
    handle: (context, { user, body }) => dismissSuggestions(context, user.id, body.attributes),
  },
];
