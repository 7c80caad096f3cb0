import { finished } from "node:stream/promises";

import multipart from "@fastify/multipart";
import * as v from "valibot";

import { idSchema, timestampSchema } from "../../../domain/field-schemas.js";
import { LIMITS } from "../../../domain/limits.js";
import { parseInput } from "../../../domain/validation.js";
import { HttpError } from "../errors.js";
import { uploadPhoto } from "../upload-photo.js";
import { parsePathId } from "./parse-path-id.js";

const MULTIPART_LIMITS = { fileSize: LIMITS.photoBytes, files: 1, fields: 20, fieldSize: 1024 };

const uploadSchema = v.object({
  id: idSchema,
  projectId: idSchema,
  parentType: v.picklist(["asset", "event"]),
  parentId: idSchema,
  takenAt: v.optional(timestampSchema),
});
const downloadQuerySchema = v.object({
  size: v.optional(v.picklist(["full", "thumbnail"]), "full"),
});

// The parser's errors for a malformed body have no status, and would count as server failures.
function refuseMultipartBody(error) {
  throw new HttpError(
    "invalid_request",
    `The body must be complete multipart data: ${error.message}`,
  );
}

async function* readFileChunks(file) {
  try {
    for await (const chunk of file.iterator({ destroyOnReturn: false })) {
      if (file.truncated) break;
      yield chunk;
    }
  } catch (error) {
    refuseMultipartBody(error);
  }
  if (file.truncated) {
    throw new HttpError("payload_too_large", `file must be at most ${LIMITS.photoBytes} bytes`);
  }
}

function parseUploadFields(part) {
  const entries = Object.entries(part.fields).map(([name, field]) => [name, field.value]);
  return parseInput(uploadSchema, Object.fromEntries(entries));
}

/** Fastify plugin for photo upload and download. */
export async function registerPhotoRoutes(app, { repositories, photoStore, clock }) {
  await app.register(multipart, { limits: MULTIPART_LIMITS, throwFileSizeLimit: false });

  app.post("/photos", async (request) => {
    const part = await request.file().catch(refuseMultipartBody);
    if (!part) throw new HttpError("invalid_request", "file must follow the other fields");
    try {
      const remoteKey = await uploadPhoto({
        repositories,
        photoStore,
        clock,
        session: request.session,
        fields: parseUploadFields(part),
        chunks: readFileChunks(part.file),
      });
      return { remoteKey };
    } finally {
      // A phone reads the response only after it has sent the whole body, so unread bytes are
      // discarded. An error in them changes nothing, and a file over the limit is not waited for.
      part.file.resume();
      if (!part.file.truncated) await finished(part.file).catch(() => {});
    }
  });

  app.get("/photos/:key", async (request, reply) => {
    const remoteKey = parsePathId(request.params.key);
    const { size } = parseInput(downloadQuerySchema, request.query);
    const { projects } = repositories;
    const photo = await projects.findPhoto(remoteKey);
    const userId = request.session.user.id;
    if (!photo || (await projects.getRole({ projectId: photo.projectId, userId })) === null) {
      throw new HttpError("not_found", `The caller's projects have no photo ${remoteKey}`);
    }
    const { stream, byteCount } = await photoStore.openPhoto(photo, size);
    return reply.type("image/jpeg").header("content-length", byteCount).send(stream);
  });
}
