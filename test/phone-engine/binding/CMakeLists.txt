# react-native-audio-api's own C++, from node_modules, as a Node addon for the tests.
cmake_minimum_required(VERSION 3.20)
project(phone_engine C CXX)
set(CMAKE_CXX_STANDARD 20)
set(CMAKE_POSITION_INDEPENDENT_CODE ON)

set(CPP ${NODE_MODULES}/react-native-audio-api/common/cpp)
set(API ${CPP}/audioapi)
set(REACT ${NODE_MODULES}/react-native/ReactCommon)

# This folder comes first, so that its sound card takes the place of the iOS one.
include_directories(. ${CPP} ${REACT}/jsi ${REACT}/callinvoker ${NODE_HEADERS} /usr/include/opus)
add_compile_definitions(NDEBUG RN_AUDIO_API_ENABLE_WORKLETS=0)
add_compile_options(-w -fvisibility=hidden -ffunction-sections -fcx-limited-range
  "$<$<COMPILE_LANGUAGE:CXX>:SHELL:-include ${CMAKE_SOURCE_DIR}/prelude.h>")

function(part name level batch)
  file(GLOB_RECURSE sources ${ARGN})
  list(FILTER sources EXCLUDE REGEX "/inputs/Audio|FileWriter|RecorderCallback")
  add_library(${name} OBJECT ${sources})
  target_compile_options(${name} PRIVATE ${level})
  set_target_properties(${name} PROPERTIES UNITY_BUILD ON UNITY_BUILD_BATCH_SIZE ${batch})
endfunction()

part(graph -O2 20 ${API}/core/*.cpp ${API}/dsp/*.cpp ${API}/utils/events/*.cpp ${API}/utils/Circular*.cpp)
part(decoders -O2 1 ${API}/libs/*.c ${API}/libs/*.cpp ${API}/dsp/*.c ${API}/utils/Miniaudio*.cpp)
part(bridge -O0 0 ${API}/HostObjects/*.cpp ${API}/jsi/*.cpp ${API}/events/*.cpp)

add_library(engine MODULE addon.cpp ${REACT}/jsi/jsi/jsi.cpp)
# The addon counts the graph's nodes and waits for its decoders, both of which are private.
target_compile_options(engine PRIVATE -fno-access-control)
target_link_libraries(engine graph decoders bridge
  vorbisfile opusfile avformat avcodec avutil swresample -Wl,--gc-sections)
set_target_properties(engine PROPERTIES PREFIX "" SUFFIX .node)
