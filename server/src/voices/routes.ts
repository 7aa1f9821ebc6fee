import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { fastifyStatic } from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { builtVoiceSchema } from '../../../src/api/contract';
import type { BuiltVoice, PublishedVoice } from '../../../src/types/voice';

const FILES_PREFIX = '/voices/files/';
const manifestSchema = z.array(builtVoiceSchema);

interface VoiceRouteParts {
  voicesDir: string;
  publicUrlFor(request: FastifyRequest): string;
}

export function addVoiceRoutes(app: FastifyInstance, parts: VoiceRouteParts): void {
  app.get('/voices', async (request) => {
    const voices = await readManifest(parts.voicesDir);
    return voices.map((voice) => publish(voice, parts.publicUrlFor(request)));
  });

  app.register(fastifyStatic, {
    root: resolve(parts.voicesDir, 'files'),
    prefix: FILES_PREFIX,
    index: false,
    dotfiles: 'ignore',
    decorateReply: false,
    suppressWarning: true,
    cacheControl: false,
  });
}

/** Read on every request, because the voice builder replaces it while the server runs. */
async function readManifest(voicesDir: string): Promise<BuiltVoice[]> {
  const path = resolve(voicesDir, 'manifest.json');
  if (!existsSync(path)) return [];
  return manifestSchema.parse(JSON.parse(await readFile(path, 'utf8')));
}

function publish(voice: BuiltVoice, publicUrl: string): PublishedVoice {
  const files = voice.files.map((file) => ({
    ...file,
    url: publicUrl + FILES_PREFIX + encodeURIComponent(file.name),
  }));
  const model = files.find((file) => file.role === 'model');
  if (!model) throw new Error(`The manifest lists no model for ${voice.id}`);
  return { ...voice, url: model.url, files };
}
