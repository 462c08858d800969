#!/bin/sh
# Encodes the contract's chord, which files.js describes, in each format. Needs FFmpeg.
cd "$(dirname "$0")" || exit
CHORD='0.25*sin(2*PI*441*t)+0.25*sin(2*PI*310*t)'
encode() {
  rate=$1
  shift
  ffmpeg -v error -y -f lavfi -i "aevalsrc=$CHORD:s=$rate:d=7" -bitexact "$@"
}
encode 44100 -b:a 48k chord.mp3
encode 44100 -b:a 48k -write_xing 0 chord-untagged.mp3
encode 48000 -q:a 7 chord-48k.mp3
encode 44100 -b:a 96k -aac_pns 0 -aac_tns 0 chord.m4a
encode 44100 -b:a 96k -aac_pns 0 -aac_tns 0 -movflags dash+delay_moov -frag_duration 2000000 chord-fragments.m4a
encode 44100 -c:a libvorbis chord.ogg
encode 48000 -c:a libopus -b:a 40k chord-opus.ogg
encode 44100 -sample_fmt s16 -compression_level 12 chord.flac
encode 22050 -c:a adpcm_ima_wav -block_size 128 chord-adpcm.wav
ffmpeg -v error -y -f lavfi -i 'aevalsrc=0|0|0.25*sin(2*PI*441*t)|0|0|0:c=5.1:d=1' -bitexact -b:a 96k centre.m4a
