// Stand-ins for the camera, the picker, the image manipulator and modals, which behave as their native sources do.
import { act } from "@testing-library/react-native";
import type { PermissionResponse } from "expo";
import { File, Paths } from "expo-file-system";
import {
  createElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from "react";
import { Platform, View, type ModalProps } from "react-native";
import { v4 as uuid, v5 as hashToUuid } from "uuid";
import type { ImageFile, LocalPhoto } from "../services/photos/types";

type Size = { width: number; height: number };
/** What a fake photo shows. Two with the same `subject` are the same photo. */
type Picture = Size & { subject: string };

type Device = {
  /** `lapsed` is Android's "Only this time" on a later day. */
  cameraPermission: "granted" | "denied" | "undetermined" | "lapsed";
  /** How the user answers the system's question. */
  answer: Device["cameraPermission"];
  timesAsked: number;
  /** A `silent` camera never reports that it is ready, and a `stuck` one never delivers its photo. */
  camera: "working" | "failing" | "silent" | "stuck";
  /** What the picker returns next; null closes it. */
  galleryPick(): ImageFile | null;
  /** Each size that the manipulator has resized to. */
  resizes: Size[];
};

const never = (): Promise<never> => new Promise(() => undefined);
const toBytes = (text: string): Uint8Array<ArrayBuffer> => Uint8Array.from(text, (letter) => letter.charCodeAt(0));
const encode = (picture: object, format = "jpeg"): string =>
  format === "jpeg" ? `\xff\xd8${JSON.stringify(picture)}\xff\xd9` : JSON.stringify(picture);

/** What the server would send as a photo. */
export const fakeJpeg = (subject = "photo"): ArrayBuffer => toBytes(encode({ subject })).buffer;

function writeFile(folder: string, content: string, format = "jpg"): string {
  const file = new File(Paths.cache, folder, `${uuid()}.${format}`);
  file.create({ intermediates: true });
  file.write(toBytes(content));
  return file.uri;
}

/** A file that the fake manipulator can decode, unless it is given other `content`. */
export function fakePhoto(picture: Partial<Picture> = {}, content?: string): LocalPhoto {
  const { width = 3024, height = 4032, subject = uuid() } = picture;
  const uri = writeFile("Camera roll", content ?? encode({ width, height, subject }));
  return { uri, width, height, digest: subject };
}

const defaults = (): Device => ({
  cameraPermission: "granted",
  answer: "granted",
  timesAsked: 0,
  camera: "working",
  galleryPick: () => fakePhoto(),
  resizes: [],
});
export const device: Device = defaults();
export const resetDevice = (): Device => Object.assign(device, defaults());

// Expo's own mock hashes a file's path.
Object.defineProperty(File.prototype, "md5", {
  get(this: File) {
    return hashToUuid(this.bytesSync(), hashToUuid.URL);
  },
});

function readPermission(): PermissionResponse {
  const state = device.cameraPermission;
  const status = (state === "lapsed" ? "denied" : state) as PermissionResponse["status"];
  return { status, granted: state === "granted", canAskAgain: state !== "denied", expires: "never" };
}

type CameraProps = { ref: Ref<unknown>; onCameraReady?(): void; onMountError?(): void };

export const cameraModule = {
  useCameraPermissions(): unknown[] {
    const [permission, setPermission] = useState(readPermission);
    const [actions] = useState(() => [
      async () => {
        device.timesAsked++;
        device.cameraPermission = device.answer;
        setPermission(readPermission());
      },
      async () => setPermission(readPermission()),
    ]);
    return [permission, ...actions];
  },
  CameraView({ ref, ...props }: CameraProps): ReactNode {
    const start = useEffectEvent(() => {
      if (device.camera === "failing") props.onMountError?.();
      else if (device.camera !== "silent") props.onCameraReady?.();
    });
    useEffect(() => start(), []);
    useImperativeHandle(ref, () => ({
      takePictureAsync: async () => (device.camera === "working" ? fakePhoto() : never()),
    }));
    return <View testID="camera" {...props} />;
  },
};

let modalsOnScreen = 0;

/** A modal leaves the screen a moment after it is hidden, and only iOS says when. */
export function Modal({ visible = true, onDismiss, ...props }: ModalProps): ReactNode {
  const dismissed = useRef(onDismiss);
  useEffect(() => void (dismissed.current = onDismiss));
  useEffect(() => {
    if (!visible || Platform.OS !== "ios") return;
    modalsOnScreen++;
    return () =>
      void Promise.resolve().then(() => {
        modalsOnScreen--;
        act(() => dismissed.current?.());
      });
  }, [visible]);
  return visible ? createElement("Modal", { visible, ...props }) : null;
}

export const pickerModule = {
  async launchImageLibraryAsync(): Promise<{ canceled: boolean; assets: ImageFile[] | null }> {
    // Opened over a modal that then closes, the picker can leave an iPhone frozen.
    if (modalsOnScreen > 0) return never();
    const asset = device.galleryPick();
    if (!asset) return { canceled: true, assets: null };
    const copy = new File(writeFile("ImagePicker", ""));
    copy.write(new File(asset.uri).bytesSync());
    return { canceled: false, assets: [{ ...asset, uri: copy.uri }] };
  },
};

function manipulate(uri: string): object {
  let resized: Size | undefined;
  const context = {
    release: () => undefined,
    resize(size: Size) {
      device.resizes.push((resized = size));
      return context;
    },
    async renderAsync() {
      const picture: Picture = { ...JSON.parse(/\{.*\}/.exec(await new File(uri).text())![0]), ...resized };
      const saveAsync = async ({ format }: { format: string }) => ({
        ...picture,
        uri: writeFile("ImageManipulator", encode(picture, format), format === "jpeg" ? "jpg" : format),
      });
      return { ...picture, saveAsync, release: () => undefined };
    },
  };
  return context;
}

export const manipulatorModule = { SaveFormat: { JPEG: "jpeg", WEBP: "webp" }, ImageManipulator: { manipulate } };
