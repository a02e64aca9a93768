import StaticServer from '@dr.pogodin/react-native-static-server';
import type { CourseSource, PackageIndex } from '@safety/contract';
import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { v4 as uuid } from 'uuid';
import { courseFolder } from './course-storage';

export interface ServedCourse {
  source: CourseSource;
  release?: () => void;
}

const pathOf = ({ uri }: Directory): string =>
  decodeURIComponent(uri.replace(/^file:\/\/|\/$/g, ''));

/** The same types as online, in lighttpd's words. */
function mediaTypes(files: PackageIndex['files']): string {
  const types = new Map([['.html', 'text/html']]);
  for (const { path, type } of files) {
    const [extension] = /\.\w+$/.exec(path) ?? [];
    if (extension) types.set(extension, type);
  }
  return Array.from(types, ([extension, type]) => `"${extension}" => "${type}"`).join();
}

/** The library runs one server at a time. */
let running: StaticServer | undefined;

/** Makes a downloaded course playable until `release` is called. Null if its files are gone. */
export async function serveCourse(
  userId: string,
  { packageId, files }: PackageIndex,
): Promise<ServedCourse | null> {
  const folder = courseFolder(userId, packageId);
  if (!folder.exists) return null;
  // Other apps can reach the port, so its root is empty and the one course lies under a random name.
  const root = new Directory(Paths.cache, 'empty');
  root.create({ idempotent: true });
  const name = uuid();
  const server = new StaticServer({
    hostname: '127.0.0.1',
    fileDir: pathOf(root),
    // iOS takes the socket from an app in the background. The server returns on the same port.
    stopInBackground: Platform.OS === 'ios',
    extraConfig: `
      server.modules += ("mod_alias", "mod_setenv", "mod_access")
      server.force-lowercase-filenames = "enable"
      mimetype.assign = (${mediaTypes(files)})
      alias.url = ("/${name}/" => "${pathOf(folder)}/")
      setenv.set-response-header = ("Permissions-Policy" => "unload=*", "Cache-Control" => "no-store")
      $REQUEST_HEADER["Service-Worker"] == "script" { url.access-deny = ("") }
    `,
  });
  const previous = running;
  running = server;
  await previous?.stop();
  const base = `${await server.start()}/${name}`;
  return {
    source: { playerUrl: `${base}/player.html`, filesUrl: `${base}/files/` },
    release: () => void server.stop(),
  };
}
