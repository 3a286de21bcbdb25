import { MusicPlaylist, User } from "iconsax-react-nativejs";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { Album, Artist, Track } from "~/core/models/track";
import type { Playlist } from "~/core/playlists/playlist";
import { Cover, CoverFrame, ROW_COVER_SIZE } from "./cover";

const MOSAIC_COVER_COUNT = 4;

interface CoverSizeProps {
	size?: number;
	hasShadow?: boolean;
}

export function TrackCover({ track, ...props }: CoverSizeProps & { track: Track }): ReactElement {
	return <Cover {...props} coverRef={track.coverRef} fallbackKey={track.albumKey ?? track.title} />;
}

export function AlbumCover({ album, ...props }: CoverSizeProps & { album: Album }): ReactElement {
	return <Cover {...props} coverRef={album.coverRef} fallbackKey={album.key} />;
}

export function ArtistCover({
	artist,
	...props
}: CoverSizeProps & { artist: Artist }): ReactElement {
	return (
		<Cover
			{...props}
			coverRef={artist.coverRef}
			fallbackKey={artist.key}
			fallbackIcon={User}
			shape="circle"
		/>
	);
}

/** A mosaic when the playlist has four different covers, else its first cover. */
export function PlaylistCover({
	playlist,
	size = ROW_COVER_SIZE,
	hasShadow,
}: CoverSizeProps & { playlist: Playlist }): ReactElement {
	const { id, coverRefs } = playlist;
	if (coverRefs.length < MOSAIC_COVER_COUNT) {
		return (
			<Cover
				coverRef={coverRefs[0] ?? null}
				fallbackKey={id}
				fallbackIcon={MusicPlaylist}
				size={size}
				hasShadow={hasShadow}
			/>
		);
	}
	return (
		<CoverFrame size={size} hasShadow={hasShadow}>
			{[coverRefs.slice(0, 2), coverRefs.slice(2)].map((rowRefs) => (
				<View key={rowRefs[0]} style={{ flexDirection: "row" }}>
					{rowRefs.map((coverRef) => (
						<Cover
							key={coverRef}
							coverRef={coverRef}
							fallbackKey={coverRef}
							size={size / 2}
							shape="square"
						/>
					))}
				</View>
			))}
		</CoverFrame>
	);
}
